import {failAs, serviceError} from './serviceError';

const DOWNLOAD_START_MS = 60000;

export const saveTextFile = async ({fileName, mimeType, maxBytes, produce}) => {
  const pieces = [];
  await produce(async text => {
    pieces.push(new Blob([text]));
  });
  const file = new Blob(pieces, {type: mimeType});
  if (file.size > maxBytes) {
    throw serviceError('tooLarge');
  }

  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return 'saved';
};

const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    const finish = () => {
      input.remove();
      resolve(input.files[0]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

export const pickTextFile = async maxBytes => {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  if (file.size > maxBytes) {
    throw serviceError('tooLarge');
  }
  return file.text().catch(failAs('readFailed'));
};
