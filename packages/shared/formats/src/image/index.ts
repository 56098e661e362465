export { fitImageSize, readImage, type EncodedImage, type ImageSize } from './read-image';
export { getDisplaySize, listCornerUvs, removeExif } from './orientation';
