import type {AudioRecorder} from './AudioRecorder';
import type {BackupStore} from './BackupStore';
import type {Billing} from './Billing';
import type {DatePicker} from './DatePicker';
import type {FileStore} from './FileStore';
import type {Haptics} from './Haptics';
import type {KeyValueStore} from './KeyValueStore';
import type {MediaExporter} from './MediaExporter';
import type {NetworkStatus} from './NetworkStatus';
import type {PhotoLibrary} from './PhotoLibrary';
import type {ShareApi} from './ShareApi';
import type {ShareSheet} from './ShareSheet';
import type {SystemLinks} from './SystemLinks';

/** Everything that the app needs from its platform. The entry point passes it to `<App>`. */
export interface Services {
  audioRecorder: AudioRecorder;
  backupStore: BackupStore;
  billing: Billing;
  DatePicker: DatePicker;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  mediaExporter: MediaExporter;
  networkStatus: NetworkStatus;
  photoLibrary: PhotoLibrary;
  shareApi: ShareApi;
  shareSheet: ShareSheet;
  systemLinks: SystemLinks;
}
