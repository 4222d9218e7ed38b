import { Asset } from 'expo-asset';
import evidenceRequest from '../assets/sample/evidence-request.pdf';
import greenCard from '../assets/sample/green-card.jpg';
import interviewNotice1 from '../assets/sample/interview-notice-1.jpg';
import interviewNotice2 from '../assets/sample/interview-notice-2.jpg';
import marriageCertificate from '../assets/sample/marriage-certificate.jpg';
import receiptNotice from '../assets/sample/receipt-notice.jpg';
import workPermit from '../assets/sample/work-permit.jpg';

const MODULE_BY_FILE_NAME = {
  'evidence-request.pdf': evidenceRequest,
  'green-card.jpg': greenCard,
  'interview-notice-1.jpg': interviewNotice1,
  'interview-notice-2.jpg': interviewNotice2,
  'marriage-certificate.jpg': marriageCertificate,
  'receipt-notice.jpg': receiptNotice,
  'work-permit.jpg': workPermit,
};

export const sampleFiles = {
  /** Returns the URI of a read-only local copy of the bundled file `fileName`. */
  async getUri(fileName) {
    // In an Android release build, `fromModule` marks an image as downloaded although its
    // `localUri` is only the name of a drawable. A new `Asset` copies that resource to the cache.
    const { name, type, hash, uri } = Asset.fromModule(MODULE_BY_FILE_NAME[fileName]);
    const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
    return asset.localUri;
  },
};
