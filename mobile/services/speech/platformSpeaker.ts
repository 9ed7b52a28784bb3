import * as Speech from "expo-speech";
import type { Speaker } from "./speaker";

const VOICE: Speech.SpeechOptions = {
  language: "en-US",
  // iOS then lowers music while it speaks, and brings it back afterwards.
  useApplicationAudioSession: false,
};

// A phone with no voice installed still shows every turn.
const ignore = (): void => undefined;

export const platformSpeaker: Speaker = {
  say: (words) =>
    void Speech.stop()
      .then(() => Speech.speak(words, VOICE))
      .catch(ignore),
  hush: () => void Speech.stop().catch(ignore),
};
