import { createRequire } from 'node:module';
import { uniq } from 'es-toolkit';
import { REGISTERED_ENDPOINTS } from '@persiana/contracts/registry';

const importSamples = createRequire(__filename);

/** Each area's endpoints with their samples. `ACCESS_AREAS=pos,sales` limits a run to those areas. */
export function listSampledAreas() {
  const areas =
    process.env.ACCESS_AREAS?.split(',') ?? uniq(REGISTERED_ENDPOINTS.map(({ area }) => area));
  return areas.map((area) => {
    const samples = importSamples(`./samples/${area}`);
    const entries = REGISTERED_ENDPOINTS.filter((entry) => entry.area === area).map(
      ({ name, endpoint }) => {
        if (!samples[name]) throw new Error(`samples/${area}.ts must export "${name}"`);
        return { name, endpoint, sample: samples[name] };
      },
    );
    return { area, entries };
  });
}
