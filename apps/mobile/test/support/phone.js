// Stand-ins for the camera, the image tools and the file system, built from their type definitions.
const phone = {
  permission: 'granted',
  files: new Set(),
  takePicture: jest.fn(async () => {
    phone.files.add('file:///camera.jpg');
    return { uri: 'file:///camera.jpg' };
  }),
  resize: jest.fn(),
  save: jest.fn(),
};

const camera = {
  useCameraPermissions() {
    const [status, setStatus] = require('react').useState(phone.permission);
    return [{ status }, require('react').useCallback(() => setStatus('granted'), [])];
  },
  CameraView({ ref, ...props }) {
    const React = require('react');
    React.useImperativeHandle(ref, () => ({ takePictureAsync: phone.takePicture }));
    React.useEffect(() => props.onCameraReady(), []);
    return React.createElement(require('react-native').View, { testID: 'camera', ...props });
  },
};

const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let size = { width: 3024, height: 4032 };
      const context = {
        release() {},
        resize(next) {
          phone.resize(source, (size = next));
          return context;
        },
        renderAsync: async () => ({
          ...size,
          release() {},
          async saveAsync(options) {
            phone.save(options);
            phone.files.add('file:///scaled.jpg');
            return { uri: 'file:///scaled.jpg', ...size };
          },
        }),
      };
      return context;
    },
  },
};

const fileSystem = {
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return phone.files.has(this.uri);
    }
    delete() {
      phone.files.delete(this.uri);
    }
  },
};

module.exports = { phone, camera, imageManipulator, fileSystem };
