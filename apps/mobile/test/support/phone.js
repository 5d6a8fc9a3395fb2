// Stand-ins for the camera, the image tools and the file system, which behave as their native sources do.
const SENSOR = { width: 3024, height: 4032 };

const phone = {
  permission: 'granted',
  canAskAgain: true,
  /** Which card the camera sees, as a number; null is an empty table. */
  card: 1,
  /** Contents by address. */
  files: new Map(),
  /** Decoded pictures that nobody has released. */
  images: new Set(),
  overlaps: 0,
  takePicture: jest.fn(),
  save: jest.fn(),
};

function imageRef(fields) {
  const image = { ...fields, release: () => phone.images.delete(image) };
  phone.images.add(image);
  return image;
}

/** A bright card with blocks of ink that depend on its number, on a dark table. */
function sceneAsJpeg({ width, height, card }) {
  const data = Buffer.alloc(4 * width * height, 70);
  const [cardWidth, cardHeight] = [0.36 * height, 0.5 * height];
  for (let at = 0; card !== null && at < width * height; at++) {
    const across = ((at % width) - (width - cardWidth) / 2) / cardWidth;
    const down = (at / width - (height - cardHeight) / 2) / cardHeight;
    const margin = Math.min(across, 1 - across, down, 1 - down);
    const block = Math.floor(across * 6) * 7 + Math.floor(down * 8) * 53;
    const ink = margin > 0.1 && Math.sin(block * block * card) > 0;
    if (margin >= 0) data.fill(ink ? 130 : 230, 4 * at, 4 * at + 3);
  }
  return require('jpeg-js').encode({ data, width, height }, 90).data;
}

async function requestPermission() {
  if (phone.canAskAgain) phone.permission = 'granted';
  return { status: phone.permission, canAskAgain: phone.canAskAgain };
}

const camera = {
  Camera: { requestCameraPermissionsAsync: requestPermission },
  // Like the real hook, it reads the permission once, and learns only of its own requests.
  useCameraPermissions() {
    const React = require('react');
    const [state, set] = React.useState({
      status: phone.permission,
      canAskAgain: phone.canAskAgain,
    });
    return [state, React.useCallback(() => requestPermission().then(set), [])];
  },
  CameraView({ ref, ...props }) {
    const React = require('react');
    const busy = React.useRef(false);
    React.useImperativeHandle(ref, () => ({
      async takePictureAsync(options) {
        phone.takePicture(options);
        if (busy.current) throw new Error(`Camera is not ready yet (${++phone.overlaps})`);
        busy.current = true;
        await Promise.resolve();
        busy.current = false;
        const [height, width] = props.pictureSize?.match(/\d+/g)?.map(Number) ?? [];
        const size = width ? { width, height } : SENSOR;
        if (options.pictureRef) return imageRef({ ...size, card: phone.card, from: 'camera' });
        phone.files.set('file:///cache/Camera/photo.jpg', null);
        return { uri: 'file:///cache/Camera/photo.jpg', ...size };
      },
    }));
    React.useEffect(() => props.onCameraReady(), []);
    return React.createElement(require('react-native').View, { testID: 'camera', ...props });
  },
};

let saved = 0;

async function saveAsync(options) {
  const { width, height, from, cropped } = this;
  const uri = `file:///cache/ImageManipulator/${++saved}.jpg`;
  phone.save({ ...options, from, cropped, uri, width, height });
  phone.files.set(uri, width * height < 100_000 ? sceneAsJpeg(this) : null);
  return { uri, width, height };
}

const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      const isFile = typeof source === 'string';
      if (!isFile && !phone.images.has(source)) throw new Error('The shared object was released');
      let image = isFile ? { ...SENSOR, card: phone.card, from: source } : source;
      const context = {
        release() {},
        crop({ originX, originY, width, height }) {
          if (originX + width > image.width || originY + height > image.height)
            throw new Error('Invalid crop options');
          return context.resize({ width, height, cropped: { width, height } });
        },
        resize(size) {
          image = { ...image, ...size };
          return context;
        },
        renderAsync: async () => imageRef({ ...image, saveAsync }),
      };
      return context;
    },
  },
};

const addressOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

const fileSystem = {
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
  Directory: class {
    exists = true;
    constructor(...parts) {
      this.uri = addressOf(parts);
    }
    create() {}
    list() {
      const inside = [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return inside.map((uri) => new fileSystem.File(uri));
    }
  },
  File: class {
    constructor(...parts) {
      this.uri = addressOf(parts);
      this.name = this.uri.split('/').at(-1);
    }
    async copy({ uri }) {
      if (!this.exists) throw new Error('The file does not exist');
      phone.files.set(uri, phone.files.get(this.uri));
    }
    get exists() {
      return phone.files.has(this.uri);
    }
    get size() {
      return phone.files.get(this.uri)?.length ?? 40_000;
    }
    async bytes() {
      return phone.files.get(this.uri);
    }
    delete() {
      if (!phone.files.delete(this.uri)) throw new Error('The file does not exist');
    }
  },
};

module.exports = { phone, camera, imageManipulator, fileSystem };
