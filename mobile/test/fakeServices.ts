/** Every method is a mock. Confirmations are accepted, pickers are cancelled, and pushes are allowed. */
export function createFakeServices() {
  let storedToken = null;
  let snackbarMessage;

  return {
    apiUrl: 'https://api.mauka.example',
    billingGateway: {
      getPrice: jest.fn(async () => '₹199'),
      purchase: jest.fn(async () => 'receipt-1'),
      restore: jest.fn(async () => []),
      cancelInfo: jest.fn(async () => 'The store will not charge you again.'),
    },
    connectivity: {
      subscribe: jest.fn((listener) => {
        listener(true);
        return jest.fn();
      }),
    },
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    filePicker: {
      pickPdf: jest.fn(async () => null),
      pickImage: jest.fn(async () => null),
      getPendingImage: jest.fn(async () => null),
    },
    pushGateway: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      register: jest.fn(async () => 'push-token'),
      onTokenChange: jest.fn(() => jest.fn()),
      onReceive: jest.fn(() => jest.fn()),
    },
    sharing: { shareText: jest.fn(), shareFile: jest.fn(), openFile: jest.fn(), deleteFiles: jest.fn() },
    snackbar: {
      showMessage: jest.fn((message) => void (snackbarMessage = message)),
      dismissAction: jest.fn(() => {
        if (snackbarMessage?.action) {
          snackbarMessage = undefined;
        }
      }),
      getMessage: jest.fn(() => snackbarMessage),
    },
    tokenStorage: {
      getToken: jest.fn(async () => storedToken),
      setToken: jest.fn(async (token) => void (storedToken = token)),
      deleteToken: jest.fn(async () => void (storedToken = null)),
    },
  };
}
