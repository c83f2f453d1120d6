export const createAudioPlayer = jest.fn(() => ({ seekTo: async () => {}, play: jest.fn() }));
export const setAudioModeAsync = jest.fn(async () => {});
