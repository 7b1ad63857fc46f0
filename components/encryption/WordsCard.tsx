import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import {useAccount} from '@/hooks/account/useAccount';
import {useBusy} from '@/hooks/common/useBusy';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {shareWordsSheet} from '@/services/encryption/shareWordsSheet';
import {reportFailure} from '@/store/noticeStore';

export default function WordsCard({words}: {words: string}) {
  const isCramped = useIsCramped();
  const account = useAccount();
  const [sharing, share] = useBusy(() =>
    shareWordsSheet(account, words).catch(
      reportFailure('The sheet was not made.'),
    ),
  );

  return (
    <Card className="gap-3 p-4">
      <View
        role="list"
        aria-label="Your twelve words"
        className="flex-row flex-wrap justify-between gap-y-2"
      >
        {words.split(' ').map((word, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            className={`flex-row items-baseline gap-2 rounded-xl bg-field py-2.5 pl-2 pr-1 ${isCramped ? 'w-full' : 'min-w-[49%]'}`}
          >
            <Text className="min-w-4 text-right text-caption text-soft">
              {index + 1}
            </Text>
            <Text className="text-body font-semibold text-ink">{word}</Text>
          </View>
        ))}
      </View>
      <Button
        look="plain"
        icon="printer-outline"
        label="Print or save a sheet"
        busy={sharing}
        onPress={share}
      />
    </Card>
  );
}
