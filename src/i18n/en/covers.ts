export const covers = {
  notHandedOver:
    'The system couldn’t hand that file over. Check that it is on this device and that there is room for it.',
} as const;
