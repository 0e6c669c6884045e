import {ServiceError, type ServiceErrorCode} from '../ServiceError';

const SERVICE_CODES_BY_NATIVE_CODE: Partial<Record<string, ServiceErrorCode>> =
  {
    // The app's own modules.
    cancelled: 'cancelled',
    diskFull: 'diskFull',
    fileTooLarge: 'fileTooLarge',
    interrupted: 'interrupted',
    notFound: 'notFound',
    permissionDenied: 'permissionDenied',
    unavailable: 'unavailable',
    // camera-roll on iOS.
    E_PHOTO_LIBRARY_AUTH_DENIED: 'permissionDenied',
    E_PHOTO_LIBRARY_AUTH_RESTRICTED: 'permissionDenied',
    // react-native-fs on iOS, for NSFileWriteOutOfSpaceError.
    ENSCOCOAERRORDOMAIN640: 'diskFull',
  };

/** Rethrows a native rejection as a `ServiceError` when its `code` is one that the app handles. */
export async function convertNativeErrors<Result>(
  promise: Promise<Result>,
): Promise<Result> {
  try {
    return await promise;
  } catch (error) {
    const {code, message} = error as Error & {code?: string};
    const serviceCode = SERVICE_CODES_BY_NATIVE_CODE[code ?? ''];
    throw serviceCode ? new ServiceError(serviceCode, message) : error;
  }
}
