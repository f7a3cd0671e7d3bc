import { Buffer } from 'node:buffer';

// axios inspects these globals on import, so React Native's own are installed before it loads.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: { addListener: jest.fn(() => ({ remove: jest.fn() })), sendRequest: jest.fn() },
}));
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
const networking = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;
const { downloadBytes, uploadFile } = jest.requireActual('./fileTransfers');
const api = jest.requireActual('./apiClient').createApiClient('https://api.mauka.example');

const REQUEST_ID = 1;

/** Answers the next request as the native networking module does. */
function mockResponse(status, contentType, body) {
  networking.sendRequest.mockImplementation((...parameters) => {
    const listeners = Object.fromEntries(networking.addListener.mock.calls);
    const encoding = parameters.includes('base64') ? 'base64' : 'utf8';
    parameters.find((parameter) => typeof parameter === 'function')(REQUEST_ID);
    listeners.didReceiveNetworkResponse([REQUEST_ID, status, { 'Content-Type': contentType }]);
    listeners.didReceiveNetworkData([REQUEST_ID, Buffer.from(body).toString(encoding)]);
    listeners.didCompleteNetworkResponse([REQUEST_ID, '', false]);
  });
}

it('uploads a file by its URI, with its name as a text part', async () => {
  const uploadPart = { uri: 'file:///cache/1.pdf', name: 'रिज़्यूमे (1).PDF', type: 'application/pdf' };
  mockResponse(200, 'application/json', '{}');

  await uploadFile(api, '/profile/resume', { ...uploadPart, uploadPart });

  const [, , , headers, form] = networking.sendRequest.mock.lastCall;
  expect(form.getParts()).toMatchObject([
    { fieldName: 'fileName', string: uploadPart.name },
    { fieldName: 'file', uri: uploadPart.uri, headers: { 'content-type': 'application/pdf' } },
  ]);
  // Android refuses a multipart body under any other content type.
  expect([undefined, 'multipart/form-data']).toContain(headers['content-type']);
});

it('downloads bytes that are not valid UTF-8 unchanged', async () => {
  mockResponse(200, 'application/pdf', [0, 255, 128]);

  expect([...(await downloadBytes(api, '/resumes/token'))]).toEqual([0, 255, 128]);
});

it("rejects a refused download with the server's message", async () => {
  mockResponse(404, 'application/json; charset=utf-8', '{"message":"This résumé is no longer available."}');

  await expect(downloadBytes(api, '/resumes/token')).rejects.toThrow('This résumé is no longer available.');
});
