import { ExpoSpeechRecognitionModule as Recogniser } from 'expo-speech-recognition';

import { localeTag } from './locale';

export type Engine = {
  lang: string;
  /** iOS takes the request to stay on the phone, and ignores it where it cannot. */
  onDevice: 'yes' | 'if-able' | 'no';
  /** Android has a model for this language that is not on the phone yet. */
  canDownloadModel: boolean;
};

export type SpeechSetup = {
  /** What listening would use, or why it cannot start. Never prompts and never rejects. */
  check(): Promise<Engine | 'unasked' | 'denied' | 'unavailable'>;
  /** Shows the system's permission prompts. */
  askAccess(): Promise<boolean>;
  /** Answers whether the model is ready now; otherwise the phone fetches it in its own time. */
  downloadModel(lang: string): Promise<boolean>;
  /** Hands the audio back, and does what must not hold up the start of a run. */
  afterRun(): void;
};

/** A browser asks for the microphone as recognition starts, and reports a refusal as an error. */
export const speechSetup: SpeechSetup = {
  check: async () =>
    Recogniser.isRecognitionAvailable()
      ? { lang: localeTag(), onDevice: 'no', canDownloadModel: false }
      : 'unavailable',
  askAccess: async () => true,
  downloadModel: async () => false,
  afterRun: () => undefined,
};
