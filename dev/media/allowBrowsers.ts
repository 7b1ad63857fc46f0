import {askBucket} from '@/functions/src/media/bucket';

// Lets the browser preview use a test bucket. Phones need no such rule.
void askBucket('PUT', {
  query: {cors: ''},
  body: `<CORSConfiguration><CORSRule>
    <AllowedOrigin>*</AllowedOrigin>
    <AllowedMethod>GET</AllowedMethod>
    <AllowedMethod>PUT</AllowedMethod>
    <AllowedHeader>*</AllowedHeader>
  </CORSRule></CORSConfiguration>`,
});
