import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { exitOnStartupError, StartupError } from '../src/config/startupError';
import {
  evaluateDataset,
  evaluateParaphrases,
  paraphraseDatasetSchema,
  retrievalDatasetSchema,
  summarizeOutcomes,
  type Outcome,
} from './sourceMetrics';

const USAGE = 'Usage: npm run eval:sources -- <data_directory> [<paraphrase_directory>]';

/** npm runs a script in its package's directory, and records the caller's directory in INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

async function readDataset<Dataset>(filePath: string, schema: z.ZodType<Dataset>): Promise<Dataset> {
  try {
    // Unlike readFile's own decoding, TextDecoder drops a byte order mark.
    return schema.parse(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new StartupError(`Cannot read ${filePath}:\n${reason}`);
  }
}

async function listDatasetFileNames(dataDirectory: string): Promise<string[]> {
  const allFileNames = await readdir(dataDirectory).catch(() => []);
  const fileNames = allFileNames.filter((fileName) => fileName.endsWith('.json')).sort();
  if (fileNames.length === 0)
    throw new StartupError(`data_directory ${dataDirectory} has no <language>.json file.\n${USAGE}`);
  return fileNames;
}

async function evaluateFile(filePath: string, paraphrasePath: string): Promise<Outcome[]> {
  const dataset = await readDataset(filePath, retrievalDatasetSchema);
  const outcomes = await evaluateDataset(dataset);
  if (!existsSync(paraphrasePath)) return outcomes;
  return [
    ...outcomes,
    ...evaluateParaphrases(dataset, await readDataset(paraphrasePath, paraphraseDatasetSchema)),
  ];
}

async function runEvaluation([dataArgument, paraphraseArgument]: string[]): Promise<void> {
  if (!dataArgument) throw new StartupError(USAGE);
  const dataDirectory = resolveArgumentPath(dataArgument);
  const paraphraseDirectory = resolveArgumentPath(
    paraphraseArgument ?? path.join(dataDirectory, '../paraphrase'),
  );

  const allOutcomes: Outcome[] = [];
  const languages: Record<string, ReturnType<typeof summarizeOutcomes>> = {};
  for (const fileName of await listDatasetFileNames(dataDirectory)) {
    const outcomes = await evaluateFile(
      path.join(dataDirectory, fileName),
      path.join(paraphraseDirectory, fileName),
    );
    languages[path.parse(fileName).name] = summarizeOutcomes(outcomes);
    allOutcomes.push(...outcomes);
  }

  const overall = summarizeOutcomes(allOutcomes);
  console.table({ ...languages, overall });
  console.log(JSON.stringify({ ...overall, languages }));
}

await runEvaluation(process.argv.slice(2)).catch(exitOnStartupError);
