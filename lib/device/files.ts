export type PickedFile = { size: number; arrayBuffer(): Promise<ArrayBuffer> };

export interface Files {
  /** Hands a JSON file to the user. No platform says whether they kept it. */
  share(name: string, text: string): Promise<void>;
  pick(): Promise<PickedFile | undefined>;
  /** Deletes the copies that sharing left behind. */
  clearShared(): void;
}

let sharedUrl: string | undefined;

export const files: Files = {
  async share(name, text) {
    files.clearShared();
    sharedUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
  },
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () => resolve(input.files?.[0]);
      input.click();
    }),
  clearShared() {
    if (sharedUrl) URL.revokeObjectURL(sharedUrl);
  },
};
