export const getSurgeryDate = (record) => record.surgeryDate;
