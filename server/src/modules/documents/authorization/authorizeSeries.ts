import { Op } from 'sequelize';
import { createScope } from '../../../db/scope';
import type { Runtime } from '../../../runtime';
import { getBusinessProfile } from '../../business';
import { connectIntegration } from '../../connections';
import { Document } from '../models';
import { authorizeDocument } from './authorizeDocument';
import { getTypeCode, type Series } from './series';
import { createSeriesLease } from './seriesLease';

const NOT_CONNECTED_MESSAGE = 'El comercio todavía no está conectado con ARCA.';
const UNAVAILABLE_MESSAGE = 'ARCA no responde. Lo reintentamos automáticamente.';

/** The document in doubt, which already has a number, comes first. */
function findNextPending(series: Series): Promise<Document | null> {
  return Document.findOne({ where: { ...series, status: 'pending' }, order: ['number', 'id'] });
}

async function explainDelay(runtime: Runtime, series: Series, message: string): Promise<void> {
  const statusMessage = { [Op.or]: [null, { [Op.ne]: message }] };
  const [, documents] = await Document.update(
    { statusMessage: message },
    { where: { ...series, status: 'pending', statusMessage }, returning: true },
  );
  runtime.events.publish(
    series.businessId,
    documents.map(({ branchId }) => ({ topic: 'documents', branchId })),
  );
}

/** Sends a series' pending documents one at a time, until none is left or the authority fails. */
export async function authorizeSeries(runtime: Runtime, series: Series): Promise<void> {
  const scope = createScope(runtime, series.businessId);
  const authority = await connectIntegration(scope, 'tax');
  if (!authority) return explainDelay(runtime, series, NOT_CONNECTED_MESSAGE);

  const lease = createSeriesLease(scope, series);
  // A document saved just before the release had its own job turned away, hence the second look.
  do {
    if (!(await lease.acquire())) return;
    try {
      const { cuit: sellerCuit } = await getBusinessProfile(scope);
      const fiscalSeries = {
        sellerCuit,
        posNumber: series.posNumber,
        typeCode: getTypeCode(series),
      };
      let document = await findNextPending(series);
      while (document && (await lease.acquire())) {
        await authorizeDocument(scope, authority, fiscalSeries, document);
        document = await findNextPending(series);
      }
    } catch (err) {
      runtime.logger.warn({ err, series }, 'authorization postponed');
      return await explainDelay(runtime, series, UNAVAILABLE_MESSAGE);
    } finally {
      await lease.release();
    }
  } while (await findNextPending(series));
}
