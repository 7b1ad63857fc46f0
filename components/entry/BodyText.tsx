import {memo} from 'react';
import {Linking, Text} from 'react-native';

import {splitBody} from '@/domain/tags';
import {notify} from '@/store/noticeStore';
import {showSearch} from '@/store/searchStore';

const LINKS = {
  tag: {
    look: 'font-semibold text-accent',
    open: (tag: string) => showSearch({text: `${tag} `}),
  },
  address: {
    look: 'text-accent underline',
    open: (address: string) =>
      // A keyboard may have capitalised it, and Android knows no Https.
      Linking.openURL(address.replace(/^H/, 'h')).catch(() =>
        notify({message: 'That address could not be opened.', alert: true}),
      ),
  },
};

/** A body to read, in which tags and web addresses can be tapped. */
export default memo(function BodyText({body}: {body: string}) {
  return (
    <Text selectable className="text-body text-ink">
      {splitBody(body).map(({kind, text}, index) =>
        kind === 'text' ? (
          text
        ) : (
          <Text
            key={index}
            role="link"
            className={LINKS[kind].look}
            onPress={() => LINKS[kind].open(text)}
          >
            {text}
          </Text>
        ),
      )}
    </Text>
  );
});
