import { Router } from 'express';
import { dataExportApi } from '@persiana/contracts/dataExport';
import { getBusinessDate } from '@persiana/domain/time';
import { createScope } from '../../db/scope';
import { defineCommand } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { consumeExportLink, createExportLink, EXPORT_PATH } from './exportLinks';
import { writeArchive } from './writeArchive';

export const dataExportModule: ServerModule = {
  routes: [defineCommand(dataExportApi.createExportLink, createExportLink)],
  createRouter: (runtime) =>
    Router().get(`${EXPORT_PATH}/:token`, async (request, response) => {
      const businessId = await consumeExportLink(runtime, request.params.token);
      response.attachment(`persiana-${getBusinessDate()}.zip`).set('Cache-Control', 'no-store');
      await writeArchive(createScope(runtime, businessId), response);
    }),
};
