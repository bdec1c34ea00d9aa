/** The starter guides that screens link to. The server derives each id from the guide's file name. */
export const GUIDE_IDS = {
  applyingForBursaries: 'ad221500-525d-5f6e-8377-05d1399ac76e',
  nsfas: '7e71177d-f372-5988-b227-5470fda340bb',
  upgradingMatric: 'a25ccc7f-b121-54bc-8ccf-6c07104a62aa',
  choosingSubjects: 'c93661c0-3359-593b-bed0-43a7782589cf',
  mathematicsOrMathsLiteracy: '42f307cd-b714-5791-b631-bd7df66e6856',
  tvetAfterGrade9: '162558a6-2386-503c-b7f3-ba83dff26f6b',
} as const;
