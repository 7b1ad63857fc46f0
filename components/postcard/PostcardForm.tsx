import {useRef, useState} from 'react';
import {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import Banner from '@/components/common/Banner';
import BottomBar from '@/components/common/BottomBar';
import Button from '@/components/common/Button';
import ScrollBody from '@/components/common/ScrollBody';
import Section from '@/components/common/Section';
import ToggleRow from '@/components/common/ToggleRow';
import {SHADOWS} from '@/constants/theme';
import {hasPlace} from '@/domain/entry';
import {leaveOff} from '@/domain/export/postcard';
import {useBusy} from '@/hooks/common/useBusy';
import type {PostcardChoice} from '@/hooks/postcard/usePostcard';
import {sharePostcard} from '@/services/export/sharePicture';
import {currentAccount} from '@/store/accountStore';
import {reportFailure} from '@/store/noticeStore';

import PhotoChoices from './PhotoChoices';
import PostcardDrawing from './PostcardDrawing';
import PostcardFace from './PostcardFace';
import PostcardPhoto from './PostcardPhoto';

/** As base64, so that the library leaves no file outside the app's own folders. */
const CAPTURE = {format: 'jpg', quality: 0.92, result: 'base64'} as const;

export default function PostcardForm(choice: PostcardChoice) {
  const {card, entries, photo} = choice;
  const face = useRef<View>(null);
  const [shown, setShown] = useState({words: true, place: true});
  const [settled, setSettled] = useState<{id: string; failure?: string}>();
  const [sharing, share] = useBusy(async () =>
    sharePostcard(currentAccount(), await captureRef(face, CAPTURE)),
  );
  const isDrawn = !photo || settled?.id === photo.id;
  const drawing = (
    <PostcardDrawing entries={shown.place ? entries : []} mood={card.mood} />
  );

  return (
    <>
      <ScrollBody aboveBar>
        {photo && isDrawn && settled?.failure && (
          <Banner
            icon="image-off-outline"
            message={`The photo could not be fetched. ${settled.failure}`}
          />
        )}
        <View
          className="w-full max-w-[420px] self-center"
          style={SHADOWS.floating}
        >
          <PostcardFace
            ref={face}
            card={leaveOff(card, shown)}
            picture={
              photo ? (
                <PostcardPhoto
                  photo={photo}
                  otherwise={drawing}
                  onSettle={setSettled}
                />
              ) : (
                drawing
              )
            }
          />
        </View>
        <PhotoChoices {...choice} />
        <Section note="Only this picture is sent. Its file holds no position.">
          {Boolean(card.title || card.words) && (
            <ToggleRow
              icon="text"
              label="Words"
              value={shown.words}
              onChange={words => setShown({...shown, words})}
            />
          )}
          {Boolean(card.place || entries.some(hasPlace)) && (
            <ToggleRow
              icon="map-marker-outline"
              label="Place"
              value={shown.place}
              onChange={place => setShown({...shown, place})}
            />
          )}
        </Section>
      </ScrollBody>
      <BottomBar className="p-4 pt-2">
        <Button
          icon="export-variant"
          label="Share the postcard"

          busy={sharing || !isDrawn}
          onPress={() =>
            share().catch(reportFailure('The postcard was not shared.'))
          }
        />
      </BottomBar>
    </>
  );
}
