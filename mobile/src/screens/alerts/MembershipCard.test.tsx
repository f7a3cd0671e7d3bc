import { screen, waitFor } from '@testing-library/react-native';
import { createAlertList, createMembership } from '../../../test/fixtures';
import { openTab, pressControl, pressSnackbarAction, pullToRefresh } from '../../../test/interactions';
import { getRequestBodies } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderApp, renderSignedInApp, services } from '../../../test/testApp';
import { unavailableBillingGateway } from '../../services/unavailableBillingGateway';

beforeEach(() => {
  api.onGet('/alerts').reply(200, createAlertList());
});

async function openCard(status = 'none') {
  api.onGet('/membership').reply(200, createMembership(status));
  await renderSignedInApp();
  await openTab('Alerts');
  await advanceTime();
}

async function buyMembership() {
  await pressControl('Buy 30 days · ₹199');
  await advanceTime();
}

function acceptReceipts() {
  api.onPost('/membership').reply(() => {
    api.onGet('/membership').reply(200, createMembership('active'));
    return [200, createMembership('active')];
  });
}

describe('the card', () => {
  it.each([
    ['none', 'Not a member', 'Buy 30 days · ₹199'],
    ['active', /as it is posted, until 9 Feb/, 'Cancel membership'],
    ['cancelled', 'Instant alerts until 9 Feb.', 'Add 30 days · ₹199'],
    ['expired', 'Your membership ended on 9 Feb.', 'Buy 30 days · ₹199'],
  ])('describes the status %s and offers its action', async (status, expectedText, expectedAction) => {
    await openCard(status);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeEnabled();
  });

  it('offers no purchase in a build without store billing', async () => {
    services.billingGateway = unavailableBillingGateway;

    await openCard();

    expect(screen.getByText('Membership is not on sale yet.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
  });

  it('is shown when the alerts fail to load', async () => {
    api.onGet('/alerts').reply(500);

    await openCard('active');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('is refreshed by a pull', async () => {
    await openCard('active');
    api.onGet('/membership').reply(200, createMembership('expired'));

    await pullToRefresh();

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it("activates the membership with the store's receipt", async () => {
    acceptReceipts();
    await openCard();

    await buyMembership();

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/membership')).toEqual([{ storeReceiptId: 'receipt-1' }]);
  });

  it('sends nothing when the purchase is declined', async () => {
    services.billingGateway.purchase.mockResolvedValue(null);
    await openCard();

    await buyMembership();

    expect(getLastSnackbar()).toEqual({ text: 'The purchase was not completed, and you were not charged.' });
    expect(api.history.post).toEqual([]);
  });

  it('leaves the status as it was when the server rejects the receipt', async () => {
    api.onPost('/membership').reply(400, { message: 'The store could not confirm this purchase.' });
    await openCard();

    await buyMembership();

    expect(getLastSnackbar()).toEqual({ text: 'The store could not confirm this purchase.' });
    expect(screen.getByText('Not a member')).toBeOnTheScreen();
  });
});

describe('after a payment that the server failed to record', () => {
  beforeEach(async () => {
    api.onPost('/membership').reply(503);
    await openCard();
    await buyMembership();
  });

  it('confirms the payment instead of offering another', () => {
    expect(screen.getByText('Your payment went through.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
  });

  it('activates on request without a second payment', async () => {
    acceptReceipts();

    await pressControl('Activate membership');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(services.billingGateway.purchase).toHaveBeenCalledTimes(1);
  });

  it('replaces the failure message once the membership is active', async () => {
    acceptReceipts();

    await pressControl('Activate membership');

    await waitFor(() => expect(getLastSnackbar()).toEqual({ text: 'Your membership is active.' }));
  });

  it('activates by itself within 30 seconds', async () => {
    acceptReceipts();

    await advanceTime(30_000);

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('does not open the store from a Retry that follows the activation', async () => {
    acceptReceipts();
    await pullToRefresh();
    await screen.findByText('Active');

    await pressSnackbarAction();
    await advanceTime();

    expect(services.billingGateway.purchase).toHaveBeenCalledTimes(1);
  });

  it('sends the receipt again at the next launch', async () => {
    screen.unmount();
    api.resetHistory();

    await renderApp();
    await advanceTime();

    expect(getRequestBodies('post', '/membership')).toEqual([{ storeReceiptId: 'receipt-1' }]);
  });
});

describe('restoring', () => {
  it("skips another account's receipt and redeems the seeker's own", async () => {
    services.billingGateway.restore.mockResolvedValue(['receipt-other', 'receipt-1']);
    await openCard();
    api.onPost('/membership').reply(({ data }) => (data.includes('receipt-other') ? [409] : [200]));
    api.onGet('/membership').reply(200, createMembership('active'));

    await pressControl('Restore purchase');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/membership')).toContainEqual({ storeReceiptId: 'receipt-1' });
  });

  it('says when there is no purchase', async () => {
    await openCard();

    await pressControl('Restore purchase');

    await waitFor(() => expect(getLastSnackbar()).toEqual({ text: 'We found no purchase to restore.' }));
  });
});

describe('cancelling', () => {
  beforeEach(() => {
    api.onDelete('/membership').reply(200, createMembership('cancelled'));
  });

  it("asks first, with the expiry date and the store's terms", async () => {
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await openCard('active');

    await pressControl('Cancel membership');

    const [{ message }] = services.dialogs.requestConfirmation.mock.lastCall;
    expect(message).toBe('You keep instant alerts until 9 Feb. The store will not charge you again.');
    expect(api.history.delete).toEqual([]);
  });

  it('keeps the benefits until the expiry date', async () => {
    await openCard('active');

    await pressControl('Cancel membership');

    expect(await screen.findByText('Instant alerts until 9 Feb.')).toBeOnTheScreen();
  });

  it('works when the store is unreachable', async () => {
    services.billingGateway.cancelInfo.mockRejectedValue(new Error('Billing service disconnected'));
    await openCard('active');

    await pressControl('Cancel membership');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});
