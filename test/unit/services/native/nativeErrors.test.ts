import {convertNativeErrors} from 'services/native/nativeErrors';
import {ServiceError} from 'services/ServiceError';
import {readProjectFile} from '../../../native/support/projectFiles';

function rejectWithCode(code: string | undefined) {
  const error = Object.assign(new Error('Native message'), {code});
  return {error, conversion: convertNativeErrors(Promise.reject(error))};
}

function readCodes(filePath: string, pattern: RegExp): string[] {
  return [...readProjectFile(filePath).matchAll(pattern)].map(
    ([, code]) => code,
  );
}

const moduleCodes = new Set([
  ...readCodes('modules/ios/Support/ModuleError.swift', /^ {2}case (\w+)$/gm),
  ...readCodes(
    'modules/android/src/main/kotlin/com/chalkpoint/modules/ModuleException.kt',
    /^ {2}[A-Z_]+\("(\w+)"\)/gm,
  ),
]);
moduleCodes.delete('failed');

test.each([...moduleCodes])(
  "the modules' code %s becomes a ServiceError",
  async code => {
    const {conversion} = rejectWithCode(code);
    await expect(conversion).rejects.toBeInstanceOf(ServiceError);
    await expect(conversion).rejects.toMatchObject({
      code,
      message: 'Native message',
    });
  },
);

test.each(['failed', undefined])(
  'an error with the code %s is rethrown unchanged',
  async code => {
    const {error, conversion} = rejectWithCode(code);
    await expect(conversion).rejects.toBe(error);
  },
);
