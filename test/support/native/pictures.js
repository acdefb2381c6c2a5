/** The picker and the resizer. A picture here is a file that holds its width and height. */
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');

const disk = require('./disk');

function picture(width, height) {
  return {
    uri: disk.cacheFile(`${randomUUID()}.jpg`, JSON.stringify({ width, height })),
    width,
    height,
  };
}

const pickOne = async () => ({ canceled: false, assets: [picture(4032, 3024)] });

const picker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(pickOne),
  launchImageLibraryAsync: jest.fn(pickOne),
  getPendingResultAsync: jest.fn(async () => null),
};

function manipulate(uri) {
  let { width, height } = JSON.parse(fs.readFileSync(uri.replace('file://', ''), 'utf8'));
  return {
    resize(target) {
      const scale = target.width ? target.width / width : target.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async () => picture(width, height),
      release() {},
    }),
    release() {},
  };
}

module.exports = {
  picture,
  picker,
  manipulator: { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
};
