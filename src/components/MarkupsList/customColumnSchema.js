import {z} from 'zod';
import {createNameSchema} from 'common/createNameSchema';
import {foldText} from 'localization/collation';
import {listText} from 'localization/markupsList';
import {CUSTOM_COLUMN_KINDS} from 'markup/review';

const MAX_NAME_LENGTH = 60;
const MAX_CHOICE_COUNT = 100;
const MAX_CHOICE_LENGTH = 120;

function splitChoices(text) {
  return Array.from(
    new Set(text.split(/[\r\n]+/).map(line => line.trim())),
  ).filter(Boolean);
}

/** Turns the form's `{name, kind, choices}`, with one choice on each line, into a column definition. */
export function createCustomColumnSchema(takenNames) {
  const foldedNames = takenNames.map(foldText);
  return z
    .object({
      name: createNameSchema(MAX_NAME_LENGTH).refine(
        name => !foldedNames.includes(foldText(name)),
        listText.columnNameTaken,
      ),
      kind: z.enum(CUSTOM_COLUMN_KINDS),
      choices: z.string(),
    })
    .transform(({name, kind, choices}) => ({
      name,
      kind,
      choices: kind === 'choice' ? splitChoices(choices) : [],
    }))
    .refine(({kind, choices}) => kind !== 'choice' || choices.length > 0, {
      path: ['choices'],
      error: listText.choicesMissing,
    })
    .refine(
      ({choices}) =>
        choices.length <= MAX_CHOICE_COUNT &&
        choices.every(choice => choice.length <= MAX_CHOICE_LENGTH),
      {
        path: ['choices'],
        error: listText.choicesLimit(MAX_CHOICE_COUNT, MAX_CHOICE_LENGTH),
      },
    );
}
