import { launchStores, relaunchStores } from '@test/launch-stores';

const PURCHASE = { lifetimePro: true, transactionId: '42' };

describe('applyOwnership', () => {
  it('stores a purchase and keeps freeFullInterviewUsed', async () => {
    const { services, stores } = await launchStores();
    stores.entitlement.getState().setFreeInterviewUsed(true);

    await stores.entitlement.getState().applyOwnership(PURCHASE);

    expect((await relaunchStores(services)).entitlement.getState().entitlement).toEqual({
      lifetimePro: true,
      freeFullInterviewUsed: true,
      transactionId: '42',
    });
  });

  it('stores a refund', async () => {
    const { stores, storage } = await launchStores();
    await stores.entitlement.getState().applyOwnership(PURCHASE);

    await stores.entitlement.getState().applyOwnership({ ...PURCHASE, lifetimePro: false });

    expect(storage.readJson('entitlement').lifetimePro).toBe(false);
  });

  it('finishes a stored transaction', async () => {
    const { services, stores } = await launchStores();

    await stores.entitlement.getState().applyOwnership(PURCHASE);

    expect(services.billing.finishedTransactionIds).toEqual(['42']);
  });

  it('writes nothing when the ownership is unchanged', async () => {
    const { stores, storage } = await launchStores();
    await stores.entitlement.getState().applyOwnership(PURCHASE);
    storage.isRecordingSnapshots = true;

    await stores.entitlement.getState().applyOwnership(PURCHASE);

    expect(storage.snapshots).toEqual([]);
  });
});

describe('a purchase that cannot be stored', () => {
  async function buyOnFullDisk() {
    const launch = await launchStores();
    launch.storage.writeError = new Error('disk full');
    await launch.stores.entitlement.getState().applyOwnership(PURCHASE);
    return launch;
  }

  it('unlocks the running app', async () => {
    const { stores } = await buyOnFullDisk();

    expect(stores.entitlement.getState().entitlement.lifetimePro).toBe(true);
  });

  it('stays unfinished, so that the app store delivers it again', async () => {
    const { services } = await buyOnFullDisk();

    expect(services.billing.finishedTransactionIds).toEqual([]);
  });

  it('is finished when it is delivered again with space on the disk', async () => {
    const { services, stores, storage } = await buyOnFullDisk();
    storage.writeError = null;

    await stores.entitlement.getState().applyOwnership(PURCHASE);

    expect(services.billing.finishedTransactionIds).toEqual(['42']);
  });
});
