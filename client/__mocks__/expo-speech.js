export const getAvailableVoicesAsync = jest.fn(async () => []);
export const speak = jest.fn();
export const stop = async () => {};
