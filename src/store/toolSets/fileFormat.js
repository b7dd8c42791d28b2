import {z} from 'zod';
import {templateSchema} from 'markup/schemas';
import {withProperties} from 'markup/transform';
import {AppError} from 'services/errors';
import {MAX_NAME_LENGTH, MAX_TOOLS_PER_SET} from './limits';

const FORMAT_NAME = 'keelmark-tool-set';
const FORMAT_VERSION = 1;
// Reading a file puts this in place of bytes that are not UTF-8.
const REPLACEMENT_CHARACTER = '\ufffd';

const nameSchema = z
  .string()
  .overwrite(name => name.replace(/[\s\p{Cc}]+/gu, ' '))
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH);

// A pattern with a repeated group overflows the regular expression stack on an image of megabytes.
const base64Schema = z
  .string()
  .refine(
    text =>
      text.length % 4 === 0 && !/[^A-Za-z0-9+/]/.test(text.replace(/==?$/, '')),
  );

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().positive(),
});

const contentSchema = z
  .object({
    name: nameSchema,
    tools: z
      .array(z.object({label: nameSchema, template: templateSchema}))
      .max(MAX_TOOLS_PER_SET),
    images: z
      .array(z.object({id: z.string(), base64: base64Schema}))
      .max(MAX_TOOLS_PER_SET)
      .default([]),
  })
  .refine(
    ({tools, images}) =>
      listMediaIds(tools).every(id => images.some(image => image.id === id)),
    'a tool refers to an image that is not in images',
  );

export function listMediaIds(tools) {
  return [
    ...new Set(tools.flatMap(tool => tool.template.properties.mediaId ?? [])),
  ];
}

/** `images` is `[{id, base64}]`, with an entry for each `mediaId` that the tools use. */
export function serializeToolSet({name, tools}, images) {
  const content = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    name,
    tools: tools.map(({label, template}) => ({label, template})),
    images,
  };
  const json = JSON.stringify(content, null, 2);
  return `${json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}

/** A fixed punch number in a template would give every placed item the same one. */
function clearPunchNumber({label, template}) {
  const isNumbered = template.properties.punchNumber !== undefined;
  return {
    label,
    template: isNumbered
      ? withProperties(template, {punchNumber: null})
      : template,
  };
}

function parseContent(text) {
  // trim() also removes a byte order mark.
  const json = JSON.parse(text.trim());
  const {version} = headerSchema.parse(json);
  return version > FORMAT_VERSION
    ? {version}
    : {version, ...contentSchema.parse(json)};
}

/** Returns `{name, tools, images}`. Throws AppError `invalidToolSet`, `toolSetNotUtf8` or `newerToolSet`. */
export function parseToolSet(text) {
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
    throw new AppError('toolSetNotUtf8', 'text was not decoded from UTF-8');
  }
  let content;
  try {
    content = parseContent(text);
  } catch (cause) {
    throw new AppError('invalidToolSet', `text is not a ${FORMAT_NAME} file`, {
      cause,
    });
  }
  const {version, name, tools, images} = content;
  if (version > FORMAT_VERSION) {
    throw new AppError(
      'newerToolSet',
      `version ${version} is above ${FORMAT_VERSION}`,
    );
  }
  return {name, tools: tools.map(clearPunchNumber), images};
}
