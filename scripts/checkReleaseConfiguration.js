// Xcode and Gradle run this before a release build. Xcode shows a line that starts with "error:".
const {readReleaseVariables} = require('./readReleaseVariables');

try {
  readReleaseVariables();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
