import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {services} from '@/services/services';
import {reportFailure} from '@/store/noticeStore';

export default function PolicyLink() {
  return (
    <Section>
      <Row
        icon="file-outline"
        label="Privacy policy"
        detail="Opens in your browser"
        onPress={() =>
          services()
            .openPrivacyPolicy()
            .catch(reportFailure('The privacy policy could not be opened.'))
        }
      />
    </Section>
  );
}
