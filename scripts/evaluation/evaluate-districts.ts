import { parseArgs } from 'node:util';

import {
  evaluateAddressCases,
  OFFICE_ADDRESSES_PATH,
  readAddressCases,
  type DistrictMetrics,
} from './evaluate-districts-cases';
import { createFileDistrictLookup } from '../districts/file-district-lookup';
import { InputError, runScript } from '../lib/run-script';

function formatPercent(rate: number): string {
  return `${(rate * 100).toFixed(1)}%`.padStart(6);
}

function formatMetrics(metrics: DistrictMetrics): string {
  return [
    `${metrics.caseCount} addresses`,
    `${formatPercent(metrics.resolvedRate)} resolved to the expected district`,
    `${formatPercent(metrics.ambiguousRate)} ambiguous, with the expected district as a candidate`,
    `${formatPercent(metrics.errorRate)} wrong`,
    `${formatPercent(metrics.notFoundRate)} not found`,
  ].join('\n');
}

runScript(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' } },
  });
  if (positionals.length > 1) {
    throw new InputError('Usage: npm run eval:districts -- [FILE] [--json]');
  }
  const addressCases = readAddressCases(positionals[0] ?? OFFICE_ADDRESSES_PATH);
  const metrics = await evaluateAddressCases(addressCases, createFileDistrictLookup());
  console.log(values.json ? JSON.stringify(metrics) : formatMetrics(metrics));
});
