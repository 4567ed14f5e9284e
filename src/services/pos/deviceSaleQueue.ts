import { posApi, type SaleCommand } from '@persiana/contracts/pos';
import { runExclusive } from '@/persistence/deviceLock';
import { deviceStorage } from '@/persistence/deviceStorage';
import { createSaleQueue, type SendFailure } from '@/persistence/saleQueue';
import { useSaleQueueStore } from '@/stores/useSaleQueueStore';
import { ApiError, describeError } from '../api/ApiError';
import { callApi } from '../api/callApi';

async function sendSale(command: SaleCommand): Promise<SendFailure | null> {
  try {
    await callApi(posApi.confirmSale, command);
    return null;
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: error.status, code: error.code, message: describeError(error) };
    }
    return { status: null, code: 'unexpected', message: describeError(error) };
  }
}

export const saleQueue = createSaleQueue({
  storage: deviceStorage,
  send: sendSale,
  runExclusive,
  onChange: (snapshot) => useSaleQueueStore.setState(snapshot),
});
