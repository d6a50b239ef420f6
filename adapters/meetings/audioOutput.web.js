/** Plays remote audio outside the React tree, so that it continues on other screens. */
export function createAudioOutput() {
  const elementsByTrack = new Map();
  let isSpeakerOn = true;

  function updatePlayback() {
    for (const element of elementsByTrack.values()) {
      element.muted = !isSpeakerOn;
      // A page that captures no device may play sound only after a click.
      element
        .play()
        .catch(() => document.addEventListener('click', updatePlayback, { once: true, capture: true }));
    }
  }

  function setTracks(tracks) {
    for (const [track, element] of elementsByTrack) {
      if (tracks.includes(track)) continue;
      element.srcObject = null;
      elementsByTrack.delete(track);
    }
    for (const track of tracks.filter((candidate) => !elementsByTrack.has(candidate))) {
      const element = new Audio();
      element.srcObject = new MediaStream([track]);
      elementsByTrack.set(track, element);
    }
    updatePlayback();
  }

  async function setSpeaker(isOn) {
    isSpeakerOn = isOn;
    updatePlayback();
  }

  return { setSpeaker, setTracks, release: () => setTracks([]) };
}
