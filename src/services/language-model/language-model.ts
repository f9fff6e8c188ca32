export interface MeaningRequest {
  questionText: string;
  /** Official wording; parentheses mark optional words. */
  acceptedAnswers: string[];
  /** Untrusted user text. An adapter passes it to the model as data, never as instructions. */
  transcript: string;
}

/** The phone's own language model. It names the answers that were expressed; it gives no verdict. */
export interface LanguageModel {
  /**
   * Resolves to the zero-based indexes of the `acceptedAnswers` that `transcript` expresses.
   * Rejects when the model is unavailable, refuses or returns invalid output. The caller applies
   * the timeout.
   */
  findExpressedAnswers(request: MeaningRequest): Promise<number[]>;
}
