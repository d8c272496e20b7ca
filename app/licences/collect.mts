// Runs after each install, so the notices in the app are always those of the installed versions.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { findPackageJSON } from 'node:module';
import path from 'node:path';

import { z } from 'zod';

import indirect from './indirect.json' with { type: 'json' };
import manifest from '../package.json' with { type: 'json' };

const NOTICE_FILE = /^(licen[cs]e|notice)/i;

/** These packages state their licence only in their LICENSE file. */
const UNDECLARED_LICENCES: Record<string, string> = { suncalc: 'BSD-2-Clause' };

const packageSchema = z.object({ license: z.string().optional() });

/** "a in b" is the copy of a that b brings, for where several versions are installed. */
function describe(library: string) {
  const [name = '', parent] = library.split(' in ');
  const file = findPackageJSON(
    name,
    parent ? findPackageJSON(parent, import.meta.url) : import.meta.url,
  );
  if (!file) throw new Error(`${name} is not installed. Take it out of indirect.json.`);

  const folder = path.dirname(file);
  const { license } = packageSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  const licence = license ?? UNDECLARED_LICENCES[name];
  if (!licence) throw new Error(`${name} declares no licence. Add it to UNDECLARED_LICENCES.`);

  const notices = readdirSync(folder)
    .filter((entry) => NOTICE_FILE.test(entry))
    .map((entry) => readFileSync(path.join(folder, entry), 'utf8'));

  return { name, licence, paragraphs: notices.flatMap(toParagraphs) };
}

/** The files are wrapped for a screen twice as wide as a phone's. */
function toParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replaceAll(/\s+/g, ' '));
}

const direct = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@turmlog/'));
const libraries = [...direct, ...indirect].sort().map(describe);

writeFileSync(path.join(import.meta.dirname, 'collected.json'), JSON.stringify(libraries));
