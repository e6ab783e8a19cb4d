/** Keyed by error code. A code without an entry shows `unknown`. */
export const errors = {
  unknown: 'Something went wrong on our side. Please try again.',
  network_unavailable:
    "We couldn't connect. Check your internet and try again.",
  timeout: 'That took too long. Check your internet and try again.',
  unauthorized: 'You were signed out. Sign in again to continue.',
  not_found: "This isn't available anymore.",
  invalid_field: "Some of the details aren't valid. Check them and try again.",
  rate_limited: 'That was a lot at once. Try again in {{waitTime}}.',
  too_many_attempts: 'Too many attempts. Try again in {{waitTime}}.',
  username_taken: 'That username is taken. Try another one.',
  phone_taken: 'This phone number already has an account.',
  email_taken: 'This email already has an account.',
  not_member: "You're no longer in this group.",
  admin_required: 'Only an admin can do that.',
  group_full: 'A group can have up to 256 members.',
  recipient_has_no_device: 'This person has no device signed in.',
  server_overloaded: 'Ciranda is very busy right now. Try again in a moment.',
  invalid_code: "That code isn't right. Check it and try again.",
  code_expired: 'That code has expired. Send a new one.',
  signup_expired:
    'This sign-up has expired. Check your details to start again.',
  invalid_credentials: "The email, phone or password isn't right.",
  wrong_password: "That password isn't right.",
  account_suspended:
    'This account is suspended for breaking the Terms. Contact support to appeal.',
  pdf_too_large:
    'PDFs can be up to 10 MB. Choose a smaller one, or take a photo.',
  resubmission_too_soon: 'You can send new documents in {{waitTime}}.',
  not_reviewer: "This account doesn't have access to the console.",
  own_review_item:
    'Another reviewer must decide this, because it involves you.',
  already_decided: 'Another reviewer has already decided this.',
  challenge_expired: 'That took a while. Please sign in again.',
  device_limit_reached: 'This account has too many devices. Remove one first.',
  link_invalid:
    "This isn't a code for linking a device. Scan the one that Ciranda shows on your computer.",
  link_expired: 'This code has expired. Scan the new one on your computer.',
  link_already_used:
    'This code was already used. Reload Ciranda on your computer for a new one.',
  reset_link_expired: 'This link has expired or was already used.',
  photo_conversion_failed:
    "This photo can't be converted on this device. Try a JPEG or PNG.",
  video_conversion_failed:
    "This video can't be converted on this device. Try an MP4 in H.264.",
  video_too_long:
    'Videos can be up to 60 seconds. Trim this one and add it again.',
  gif_too_large: 'GIFs can be up to 15 MB. Choose a smaller one.',
  media_too_large: 'This file is too large to send. Choose a smaller one.',
  media_dimensions_too_large:
    'This image has too many pixels. Choose a smaller one.',
  media_type_unsupported:
    "This kind of file can't be shared. Choose a photo, video or GIF.",
  media_has_location:
    "This file still has your location in it, so it wasn't shared.",
  media_unavailable: 'An upload has expired. Please try again.',
  staged_file_missing: 'This file is no longer on this device. Add it again.',
  audience_version_conflict:
    'The audience was changed on another device. Check it and save again.',
  recipient_limit_exceeded:
    "This person can't receive that amount right now. Try a smaller one, or ask them to check their wallet.",
  self_transfer: "You can't send money to yourself. Choose someone else.",
  idempotency_conflict:
    'We had already received your earlier attempt, so this one was not sent. Check it before you repeat it.',
  payment_method_unavailable:
    'That payment method was removed. Choose another one.',
  payment_method_declined:
    'The bank declined these details. Check them, or use another card or account.',
  payment_method_limit_reached:
    'You can keep up to 10 payment methods. Remove one first.',
  gateway_unavailable: "We couldn't reach the bank. Try again in a moment.",
  split_shares_mismatch:
    "The shares don't add up to the total. Adjust them and try again.",
  split_not_open: 'This split was already settled or cancelled.',
  share_not_open: 'This share was already paid or declined.',
  call_ended: 'This call has already ended.',
  already_in_call:
    'You’re in another call on a different device. Leave it first.',
  tax_id_taken: 'Another store is registered with this CPF or CNPJ.',
  store_not_editable:
    "Your store was already approved, so its name and tax ID can't change.",
  store_not_approved: "Your store can't be edited until it's approved.",
  product_limit_reached: 'A store can have up to 500 products.',
  own_store: "You can't buy from your own store.",
  out_of_stock: "Out of stock. You weren't charged.",
  total_changed:
    "The total changed, and you weren't charged. Check the new amount and confirm again.",
  payment_declined:
    "The card was declined, and you weren't charged. Go back to choose another way to pay.",
  order_action_not_allowed: 'This order just changed. Check its status first.',
  user_blocked: 'You blocked this person. Unblock them first.',
  user_unavailable: "This person isn't available.",
  not_friends: "Someone you chose isn't your friend anymore.",
  friend_limit_reached:
    'One of you already has 5,000 friends, which is the limit.',
};
