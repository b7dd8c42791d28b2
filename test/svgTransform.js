/** Replaces an imported SVG file with a host component, so that Jest does not run SVGR. */
module.exports = {
  process: () => ({code: "module.exports = 'SvgFile';"}),
};
