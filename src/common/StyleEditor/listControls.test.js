import {getStyleOptions} from 'markup/markupTypes';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {applyStyle} from 'store/tools/applyStyle';
import {listControls} from './listControls';

const {arrow, cloud, text} = BUILT_IN_TOOLS;

const listOptions = (...tools) =>
  listControls(tools.map(tool => tool.template)).map(control => control.option);

test.each(Object.values(BUILT_IN_TOOLS))(
  'offers every option that $id declares',
  tool => {
    const styledTool = applyStyle(tool, {
      fillColor: '#FFFFFF',
      hasBorder: true,
    });

    expect(listOptions(styledTool).sort()).toEqual(
      [...getStyleOptions(tool.template)].sort(),
    );
  },
);

test('hides the line width of a text box that has no border', () => {
  expect(listOptions(text)).not.toContain('width');
});

test('offers the options of each type in a mixed selection', () => {
  expect(listOptions(arrow, cloud)).toEqual(
    expect.arrayContaining(['endStyle', 'arcSize']),
  );
});

test('marks an option on which the selection differs', () => {
  const templates = [
    arrow.template,
    applyStyle(cloud, {color: '#000000'}).template,
  ];

  expect(
    listControls(templates).filter(control => control.isMixed),
  ).toMatchObject([{option: 'color'}]);
});
