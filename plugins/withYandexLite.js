const { withPodfile, withProjectBuildGradle } = require('expo/config-plugins');

/** A mod that puts `line` before the first match of `anchor`, once. */
const insertLine = (line, anchor) => (mod) => {
  const { contents } = mod.modResults;
  if (!contents.includes(line)) mod.modResults.contents = contents.replace(anchor, `${line}\n\n$&`);
  return mod;
};

// The wrapper compares this with the boolean true, so gradle.properties cannot set it.
const setGradleFlag = insertLine('ext.useYandexMapsLite = true', /^allprojects \{/m);
const setPodFlag = insertLine("ENV['USE_YANDEX_MAPS_LITE'] = '1'", /^/);

/** Builds MapKit's lite flavour: the map, without search and routing. */
module.exports = (config) => withPodfile(withProjectBuildGradle(config, setGradleFlag), setPodFlag);
