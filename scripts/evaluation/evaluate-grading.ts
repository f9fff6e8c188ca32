import { groupBy } from 'es-toolkit';
import { parseArgs } from 'node:util';

import {
  CORPUS_PATH,
  evaluateGradingCases,
  loadGradableQuestions,
  readGradingCases,
  type GradedCase,
  type GradingMetrics,
} from './evaluate-grading-cases';
import { InputError, runScript } from '../lib/run-script';

function formatError({ question, transcript, expectedVerdict, result }: GradedCase): string {
  const verdicts = `expected ${expectedVerdict}, graded ${result.verdict} (${result.reason})`;
  return `  ${question.id} ${JSON.stringify(transcript)}: ${verdicts}`;
}

function formatReport(metrics: GradingMetrics, errors: GradedCase[]): string {
  const percent = new Intl.NumberFormat('en-US', { style: 'percent', minimumFractionDigits: 1 });
  const errorLines = Object.entries(groupBy(errors, ({ category }) => category)).flatMap(
    ([category, cases]) => [`${category}: ${cases.length}`, ...cases.map(formatError), ''],
  );
  return [
    ...errorLines,
    `${metrics.caseCount} cases, ${metrics.microsecondsPerAnswer} µs an answer`,
    `Errors:        ${percent.format(metrics.errorRate)}`,
    `False accepts: ${percent.format(metrics.falseAcceptRate)}`,
    `False rejects: ${percent.format(metrics.falseRejectRate)}`,
  ].join('\n');
}

runScript(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' } },
  });
  if (positionals.length > 1) {
    throw new InputError('Usage: npm run eval:grading -- [FILE] [--json]');
  }
  const cases = readGradingCases(positionals[0] ?? CORPUS_PATH, loadGradableQuestions());
  const { metrics, errors } = evaluateGradingCases(cases);
  console.log(values.json ? JSON.stringify(metrics) : formatReport(metrics, errors));
});
