/** Why a recording ended without a complete phrase. */
export type RecordingFailure =
  /** The user refused the microphone. */
  | 'denied'
  /** The phone cannot recognize English without the network. */
  | 'unsupported'
  /** It can, after `downloadModel`. */
  | 'modelMissing'
  | 'noSpeech'
  /** By a call, an alarm or the system's assistant. */
  | 'interrupted'
  | 'failed';

export interface RecordingListener {
  /** The microphone is open. */
  onStart(): void;
  /** The whole transcript so far. */
  onTranscript(transcript: string): void;
  /** The input level, from 0 to 1. */
  onLevel(level: number): void;
  /** Called once, unless the recording is cancelled. `failure` is null when `transcript` is complete. */
  onEnd(transcript: string, failure: RecordingFailure | null): void;
}

export interface Recording {
  /** Ends the recording with what was said so far. Silence also ends it. */
  stop(): void;
  /** Closes the microphone. The listener receives nothing more. */
  cancel(): void;
}

/** Speech recognition on the device only. Audio is never stored or sent. */
export interface SpeechRecognizer {
  /** Asks for the microphone if necessary. `hints` are names that the user is likely to say. */
  startRecording(hints: readonly string[], listener: RecordingListener): Recording;
  /** Resolves to false when the system will finish the download later. Rejects when it fails. */
  downloadModel(): Promise<boolean>;
}
