import {calculateBounds} from '../geometry/bounds';
import {parsePath} from '../geometry/path';
import {MAX_SVG_BYTES, parseSvgSymbol} from './parseSvgSymbol';

const wrapSvg = content =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;

const getShapeBounds = shape => calculateBounds(parsePath(shape.d).coordinates);

// Each file is a 40 x 20 blue bar with a 10 x 10 red square in its top right corner.
const PLAIN = wrapSvg(
  '<rect x="10" y="10" width="40" height="20" fill="#00f"/><rect x="40" y="10" width="10" height="10" fill="red"/>',
);

const INKSCAPE = `<?xml version="1.0" encoding="UTF-8" standalone="no"?>
<!-- Created with Inkscape (http://www.inkscape.org/) -->
<svg width="210mm" height="297mm" viewBox="0 0 210 297" sodipodi:docname="bar.svg"
   xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape"
   xmlns:sodipodi="http://sodipodi.sourceforge.net/DTD/sodipodi-0.dtd"
   xmlns="http://www.w3.org/2000/svg">
  <sodipodi:namedview id="base" pagecolor="#ffffff"><inkscape:grid id="grid1" /></sodipodi:namedview>
  <defs id="defs1"><linearGradient id="unused"><stop offset="0" /></linearGradient></defs>
  <metadata><rdf:RDF><cc:Work rdf:about=""><dc:title>Bar</dc:title></cc:Work></rdf:RDF></metadata>
  <g inkscape:groupmode="layer" style="display:none"><circle r="90" /></g>
  <g inkscape:label="Layer 1" inkscape:groupmode="layer" transform="translate(-20,-35.5)">
    <path style="fill:#0000ff;fill-opacity:1;stroke:none;stroke-width:0.264583;marker:none"
       d="m 100,100 h 40 v 20 h -40 z" />
    <rect style="fill:#ff0000" width="10" height="10" x="100" y="-140" transform="rotate(90)" />
  </g>
</svg>`;

const ILLUSTRATOR = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generator: Adobe Illustrator 27.0.0, SVG Export Plug-In . SVG Version: 6.00 Build 0)  -->
<!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "http://www.w3.org/Graphics/SVG/1.1/DTD/svg11.dtd" [
	<!ENTITY ns_ai "http://ns.adobe.com/AdobeIllustrator/10.0/">
]>
<svg version="1.1" xmlns:i="&ns_ai;" xmlns="http://www.w3.org/2000/svg" x="0px" y="0px"
	 viewBox="0 0 64 64" style="enable-background:new 0 0 64 64;" xml:space="preserve">
<style type="text/css"><![CDATA[
	.st0,.st1{fill:#0000FF;}
	.st1{fill:#FF0000;}
]]></style>
<switch>
	<foreignObject requiredExtensions="&ns_ai;" x="0" y="0" width="1" height="1"><i:aipgfRef xlink:href="#pgf"></i:aipgfRef></foreignObject>
	<g i:extraneous="self">
		<polygon class="st0" points="2,2 42,2 42,22
			2,22 "/>
		<path class="st1" d="M32,2h10v10H32V2z"/>
	</g>
</switch>
<i:aipgf id="pgf"><![CDATA[KLUv/QBY]]></i:aipgf>
</svg>`;

const FIGMA = `<svg width="40" height="20" viewBox="0 0 40 20" fill="none" xmlns="http://www.w3.org/2000/svg">
<g clip-path="url(#clip0_1_2)">
<path d="M40 0H0V20H40V0Z" fill="#0000FF"/>
<path fill-rule="evenodd" clip-rule="evenodd" d="M40 0H30V10H40V0Z" fill="#FF0000"/>
</g>
<defs><clipPath id="clip0_1_2"><rect width="40" height="20" fill="white"/></clipPath></defs>
</svg>`;

const REUSED = wrapSvg(
  `<defs><symbol id="square" viewBox="0 0 1 1"><rect width="1" height="1"/></symbol></defs>
  <rect width="40%" height="20%" fill="rgb(0, 0, 255)"/>
  <use xlink:href="#square" x="30" width="10" height="10" fill="red"/>`,
);

test.each([
  ['a plain file', PLAIN],
  ['an Inkscape file', INKSCAPE],
  ['an Illustrator file', ILLUSTRATOR],
  ['a Figma file', FIGMA],
  ['a file with use and symbol elements', REUSED],
  [
    'a file with a byte order mark and CRLF',
    `\uFEFF${INKSCAPE.replace(/\n/g, '\r\n')}`,
  ],
])('reads the same picture from %s', (_, text) => {
  const {symbol} = parseSvgSymbol(text);

  expect(symbol).toMatchObject({width: 1000, height: 500});
  expect(
    symbol.shapes.map(shape => [shape.fill, getShapeBounds(shape)]),
  ).toEqual([
    ['#0000FF', [0, 0, 1000, 500]],
    ['#FF0000', [750, 0, 1000, 250]],
  ]);
});

test('makes a picture of one colour recolourable, starting in that colour', () => {
  const {symbol, color} = parseSvgSymbol(
    wrapSvg('<circle r="9" fill="white" stroke="green" stroke-width="2"/>'),
  );

  expect(color).toBe('#008000');
  expect(symbol.shapes).toMatchObject([
    {fill: '#FFFFFF', stroke: 'currentColor', strokeWidth: 100},
  ]);
});

test('leaves out what lies beside the page', () => {
  const text = PLAIN.replace('</svg>', '<circle cx="-90" r="9"/></svg>');

  expect(parseSvgSymbol(text)).toEqual(parseSvgSymbol(PLAIN));
});

test('keeps text, centred where the file anchors it', () => {
  const {symbol} = parseSvgSymbol(
    wrapSvg(
      '<rect width="100" height="100"/><text text-anchor="middle" font-size="20"><tspan x="50" y="57">R&amp;D</tspan></text>',
    ),
  );

  expect(symbol.shapes[1]).toMatchObject({
    text: 'R&D',
    x: 500,
    y: 500,
    fontSize: 200,
    rotation: 0,
  });
});

const SQUARE = '<rect width="9" height="9"/>';

test.each([
  ['a script', wrapSvg(`${SQUARE}<script>run()</script>`), 'unsafeSvg'],
  ['an event handler', wrapSvg('<rect onclick="run()"/>'), 'unsafeSvg'],
  [
    'a reference to another file',
    wrapSvg('<use href="other.svg#a"/>'),
    'unsafeSvg',
  ],
  [
    'an imported style sheet',
    wrapSvg('<style>@import "other.css";</style>'),
    'unsafeSvg',
  ],
  [
    'an external entity',
    `<!DOCTYPE svg [<!ENTITY a SYSTEM "other.txt">]>${wrapSvg(SQUARE)}`,
    'notSvg',
  ],
  [
    'a use element that contains itself',
    wrapSvg('<g id="a"><use href="#a"/></g>'),
    'symbolTooComplex',
  ],
  ['more than 400 shapes', wrapSvg(SQUARE.repeat(401)), 'symbolTooComplex'],
  [
    'a file above the size limit',
    wrapSvg(' '.repeat(MAX_SVG_BYTES)),
    'svgTooLarge',
  ],
  [
    'text that was not saved as UTF-8',
    Buffer.from(wrapSvg('<text y="50">Ø 12</text>'), 'latin1').toString(),
    'svgNotUtf8',
  ],
  ['a truncated file', PLAIN.slice(0, 120), 'notSvg'],
  ['another kind of XML', '<html><body/></html>', 'notSvg'],
  ['an empty file', '', 'notSvg'],
  [
    'a picture with nothing visible',
    wrapSvg('<rect width="9" height="9" fill="none"/>'),
    'emptySymbol',
  ],
])('refuses %s', (_, text, code) => {
  expect(() => parseSvgSymbol(text)).toThrow(expect.objectContaining({code}));
});

test.each([
  ['image', '<image href="data:image/png;base64,AAAA"/>'],
  [
    'gradient',
    '<linearGradient id="a"/><rect width="9" height="9" fill="url(#a)"/>',
  ],
  ['transform', `<g style="transform: rotate(9deg)">${SQUARE}</g>`],
  [
    'transform',
    `<g transform="rotate(9)" transform-origin="center">${SQUARE}</g>`,
  ],
  ['mask', `<mask id="a"/><g mask="url(#a)">${SQUARE}</g>`],
  [
    'clipPath',
    `<clipPath id="a"><circle r="4"/></clipPath><g clip-path="url(#a)">${SQUARE}</g>`,
  ],
])(
  'names the unsupported %s instead of drawing the picture differently',
  (feature, content) => {
    expect(() => parseSvgSymbol(wrapSvg(content))).toThrow(
      expect.objectContaining({code: 'unsupportedSvg', details: {feature}}),
    );
  },
);
