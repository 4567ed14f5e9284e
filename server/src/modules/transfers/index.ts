import { transfersApi } from '@persiana/contracts/transfers';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { cancelTransfer } from './cancelTransfer';
import { TRANSFER_CHECKS } from './checks';
import { listTransferBranches } from './listTransferBranches';
import { getTransfer, listTransfers } from './readTransfers';
import { receiveTransfer } from './receiveTransfer';
import { resolveDiscrepancy } from './resolveDiscrepancy';
import { createTransfer, updateTransfer } from './saveTransferDraft';
import { sendTransfer } from './sendTransfer';

export const transfersModule: ServerModule = {
  routes: [
    defineRoute(transfersApi.listTransfers, listTransfers),
    defineRoute(transfersApi.listTransferBranches, listTransferBranches),
    defineRoute(transfersApi.getTransfer, getTransfer),
    defineCommand(transfersApi.createTransfer, createTransfer),
    defineCommand(transfersApi.updateTransfer, updateTransfer),
    defineCommand(transfersApi.cancelTransfer, cancelTransfer),
    defineCommand(transfersApi.sendTransfer, sendTransfer),
    defineCommand(transfersApi.receiveTransfer, receiveTransfer),
    defineCommand(transfersApi.resolveDiscrepancy, resolveDiscrepancy),
  ],
  checks: TRANSFER_CHECKS,
};
