const WIDTH = 640;

export async function videoStill(videoUri: string): Promise<string> {
  const video = document.createElement("video");
  await new Promise((resolve, reject) => {
    // A frame that was only loaded may still draw blank; one that was sought does not.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = resolve;
    video.onerror = reject;
    video.src = videoUri;
  });
  const canvas = document.createElement("canvas");
  canvas.width = WIDTH;
  canvas.height = (WIDTH * video.videoHeight) / video.videoWidth;
  canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
  // Or it would read on from a file that is about to be released.
  video.removeAttribute("src");
  video.load();
  return canvas.toDataURL("image/jpeg", 0.7);
}
