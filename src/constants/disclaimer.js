export const DISCLAIMER =
  'This app is not a medical device. It does not diagnose, treat, cure or prevent any medical condition, ' +
  "and it does not replace professional care. Check with your child's doctor before making medical decisions.";
