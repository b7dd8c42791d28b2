export const STROKE_OPTIONS = ['color', 'width', 'dash', 'opacity'];
export const FILL_OPTIONS = ['fillColor', 'fillOpacity'];
export const LINE_END_OPTIONS = ['startStyle', 'endStyle'];
export const FONT_OPTIONS = ['fontSize', 'isBold', 'textAlign'];
