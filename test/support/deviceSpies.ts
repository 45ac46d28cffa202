/** Every value in the phone's key-value storage, as one string to search. */
export const readStoredText = phone => [...phone.stored.values()].join();

/** Makes `method` reject for keys that match `pattern`, until the returned spy is restored. */
export function failStorage(phone, method: string, pattern = /./) {
  const original = phone.device.storage[method];
  return jest.spyOn(phone.device.storage, method).mockImplementation(async (key, value) => {
    if (pattern.test(key)) {
      throw new Error(`Injected failure of ${method} for key ${key}.`);
    }
    return original(key, value);
  });
}

/** Calls `beforeRequest` with the URL of each request, until the returned spy is restored. */
export function interceptRequests(phone, beforeRequest: (url: string) => void) {
  const {network} = phone.device;
  const {fetch} = network;
  return jest.spyOn(network, 'fetch').mockImplementation(async (url, init) => {
    beforeRequest(url);
    return fetch(url, init);
  });
}
