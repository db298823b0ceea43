/** Runs in the page, in place of the browser's speech recogniser. Everything above it is the real app. */
export function scriptRecogniser() {
  const speech = (window.speech = { current: null, starts: 0, refuseWith: null });
  class ScriptedRecognition extends EventTarget {
    results = [];
    emit(type, fields) {
      this.dispatchEvent(Object.assign(new Event(type), fields));
    }
    start() {
      speech.starts += 1;
      speech.startedAt = performance.now();
      speech.current = this;
      queueMicrotask(() =>
        speech.refuseWith ? this.fail(speech.refuseWith) : ['start', 'audiostart'].forEach((type) => this.emit(type)),
      );
    }
    hear(transcript, isFinal = false) {
      if (this.results.at(-1)?.isFinal === false) this.results.pop();
      this.results.push(Object.assign([{ transcript, confidence: 0.9 }], { isFinal }));
      this.emit('result', { resultIndex: this.results.length - 1, results: this.results });
    }
    fail(error) {
      this.emit('error', { error, message: error });
      this.end();
    }
    end() {
      if (speech.current === this) speech.current = null;
      this.emit('audioend');
      this.emit('end');
    }
    stop() {
      queueMicrotask(() => {
        const last = this.results.at(-1);
        if (last && !last.isFinal) this.hear(last[0].transcript, true);
        this.end();
      });
    }
    abort() {
      queueMicrotask(() => this.fail('aborted'));
    }
  }
  window.SpeechRecognition = window.webkitSpeechRecognition = ScriptedRecognition;
}
