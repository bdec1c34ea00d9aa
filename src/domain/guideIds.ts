/** The starter guides that screens link to. The server derives each id from the guide's file name. */
export const GUIDE_IDS = {
  applyingForBursaries: 'ad221500-525d-5f6e-8377-05d1399ac76e',
  nsfas: '7e71177d-f372-5988-b227-5470fda340bb',
  cao: '396fff0d-e21c-5d14-bcfe-b574d0a8c3a1',
  nbts: '098c5451-5a28-5839-beca-435c73368166',
  passTypes: 'ba75c9cc-af6f-5f23-8ee3-4ae913096959',
  upgradingMatric: 'a25ccc7f-b121-54bc-8ccf-6c07104a62aa',
  notGettingAPlace: '96438883-c901-5847-8c5a-46150a343f62',
  bogusColleges: '019374ce-5e65-5067-8625-5f590f50403f',
  artisanRoutes: '1b92f9a2-5890-53b7-98ea-272df74abbf7',
  firstCv: 'dad1a678-4feb-5741-9ec8-85bdc4979605',
  choosingAnMba: 'd2d2a00d-edb3-565c-8023-380eeb074710',
  choosingSubjects: 'c93661c0-3359-593b-bed0-43a7782589cf',
  mathematicsOrMathsLiteracy: '42f307cd-b714-5791-b631-bd7df66e6856',
  tvetAfterGrade9: '162558a6-2386-503c-b7f3-ba83dff26f6b',
} as const;
