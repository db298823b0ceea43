export function startReviewServices(): void {}
