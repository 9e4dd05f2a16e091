export const CASE_FIELD_ICONS = {
  procedureId: 'eye-outline',
  diagnosis: 'clipboard-text-outline',
  role: 'account-outline',
  locationId: 'hospital-building',
  attendingName: 'doctor',
  surgeryDate: 'calendar-blank-outline',
  patientCode: 'shield-check-outline',
};
