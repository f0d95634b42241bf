import { SECOND } from "@payana/common/durations.js";
import { useEffect, useRef, useState } from "react";

const TONES_HZ = [880, 660, 880, 660];
const TONE_SECONDS = 0.22;
const REPEAT_INTERVAL_MS = 2.5 * SECOND;

function playTones(audioContext) {
  const { currentTime, destination } = audioContext;
  const oscillator = new OscillatorNode(audioContext, { type: "triangle" });
  TONES_HZ.forEach((frequency, index) =>
    oscillator.frequency.setValueAtTime(frequency, currentTime + index * TONE_SECONDS)
  );
  oscillator.connect(new GainNode(audioContext, { gain: 0.4 })).connect(destination);
  oscillator.start();
  oscillator.stop(currentTime + TONES_HZ.length * TONE_SECONDS);
}

/** Plays the siren while `isActive`. `isMuted` is true while the autoplay policy waits for a user gesture. */
export function useSiren(isActive) {
  const audioContextRef = useRef(null);
  const [isMuted, setIsMuted] = useState(false);

  useEffect(() => {
    const audioContext = new AudioContext();
    audioContextRef.current = audioContext;
    const controller = new AbortController();
    const { signal } = controller;
    const updateMuted = () => setIsMuted(audioContext.state !== "running");
    // A context that is allowed to play also starts suspended, so the first check is delayed.
    const initialCheckTimer = setTimeout(updateMuted, SECOND);
    audioContext.addEventListener("statechange", updateMuted, { signal });
    for (const eventType of ["click", "keydown"]) {
      document.addEventListener(eventType, () => audioContext.resume(), { signal });
    }
    return () => {
      clearTimeout(initialCheckTimer);
      controller.abort();
      audioContext.close();
    };
  }, []);

  useEffect(() => {
    if (!isActive || isMuted) return;
    playTones(audioContextRef.current);
    const timer = setInterval(() => playTones(audioContextRef.current), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isMuted]);

  return { isMuted };
}
