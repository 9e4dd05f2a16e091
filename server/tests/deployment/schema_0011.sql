-- One program as release 1.1.0 stored it (schema 0011). Its API created the log, the feedback and the invitation.

INSERT INTO programs (id, name, time_zone, feedback_enabled, reminder_time, reminder_days, weekly_summary_enabled, weekly_summary_day, notification_defaults, requirements_confirmed, last_synced_at) VALUES
  ('56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'Lakeside Retina Fellowship', 'America/Chicago', true, '18:00:00', '{1,2,3,4,5}', true, 1, '{feedback_request,feedback_answer}', false, '2027-01-09 15:04:50.034686+00');

INSERT INTO users (id, email, auth_subject, display_name, password_hash, is_admin, biometric_enabled, created_at) VALUES
  ('26995e6c-2dcf-4b43-be96-2b50bb33d438', 'ada.okafor@example.org', 'p0CQz4e4r4klypnI856grA', 'Ada Okafor', 'unused', false, false, '2027-01-09 15:04:49.650214+00'),
  ('8fdc8cac-2b07-4fc1-a02a-433d4a5649bc', 'luis.munoz@example.org', 'XZNncR4Mu7rQE-vUkuieww', 'Luis Muñoz', 'unused', false, false, '2027-01-09 15:04:49.671466+00'),
  ('ef159049-85d7-4f37-a9a6-d77e1a758da3', 'grace.kim@example.org', '71xbzyJZO7AyfSoll_3nQQ', 'Grace Kim', 'unused', false, false, '2027-01-09 15:04:49.680651+00'),
  ('4cd49628-3199-4cc2-86d8-50f8087ecbd8', 'maya.raman@example.org', 'YqnJwtwHBxjUSoOQvE_z2Q', 'Maya Raman', 'unused', false, false, '2027-01-09 15:04:49.688826+00');

INSERT INTO memberships (id, user_id, program_id, role, status, is_current, faculty_name, fellowship_start, fellowship_end, fellowship_exit_date, requested_at, joined_at, former_role) VALUES
  ('bc0f4b53-ca0d-4d10-92c8-4f7fa5b714b2', '26995e6c-2dcf-4b43-be96-2b50bb33d438', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'director', 'active', true, 'Ada Okafor', NULL, NULL, NULL, '2027-01-09 15:04:49.664461+00', '2027-01-09 15:04:49.661491+00', NULL),
  ('778cf8fe-667a-4902-94b5-3c30cccd413c', '8fdc8cac-2b07-4fc1-a02a-433d4a5649bc', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'attending', 'active', true, 'Luis Muñoz', NULL, NULL, NULL, '2027-01-09 15:04:49.677129+00', '2027-01-09 15:04:49.676182+00', NULL),
  ('821079e7-4e92-4566-b80a-2f7522581d9e', 'ef159049-85d7-4f37-a9a6-d77e1a758da3', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'coordinator', 'active', true, NULL, NULL, NULL, NULL, '2027-01-09 15:04:49.685847+00', '2027-01-09 15:04:49.684691+00', NULL),
  ('1839a34b-1807-4fc7-9a17-ab4565e4593b', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'fellow', 'active', true, NULL, '2026-07-01', '2028-06-30', NULL, '2027-01-09 15:04:49.694721+00', '2027-01-09 15:04:49.693358+00', NULL);

INSERT INTO name_variations (id, program_id, variant, member_id) VALUES
  ('71f21f71-3d0b-4c97-90a2-7dab2bbbcf5e', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'ada okafor', 'bc0f4b53-ca0d-4d10-92c8-4f7fa5b714b2'),
  ('bb5a2355-2300-46f5-b4a9-56494e834399', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'luis munoz', '778cf8fe-667a-4902-94b5-3c30cccd413c');

INSERT INTO locations (id, program_id, name, archived) VALUES
  ('ee5eff73-5f41-4ba3-af09-c7110e80833d', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'Other location', false);

INSERT INTO requirements (program_id, key, body, label, minimum, role, sort_index) VALUES
  ('56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'vitrectomy', 'AUPO', 'Vitrectomy', 100, 'primary', 0),
  ('56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'scleral_buckle', 'AUPO', 'Scleral buckle', 20, 'primary', 1);

INSERT INTO procedures (id, name, category, requirement_keys, custom, owner_id, cpt_code, abbreviations, diagnoses, sort_index, updated_at, deleted_at, synced_at) VALUES
  ('15347833-6acc-47f7-b1b3-6c2295488ca4', 'Optic pit repair', 'PPV', '{vitrectomy}', true, '4cd49628-3199-4cc2-86d8-50f8087ecbd8', NULL, NULL, NULL, NULL, '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.727698+00');

INSERT INTO cases (id, fellow_id, program_id, procedure_id, diagnosis, role, location_id, attending_name, normalized_attending_name, attending_member_id, has_attending_override, surgery_date, patient_code, logged_at, logged_local_date, import_batch_id, updated_at, deleted_at, synced_at) VALUES
  ('a379a64d-3861-447e-acaf-10d806ddfff2', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', '17738ed0-dfed-50ba-a9cd-8349ce68b115', 'Vitreous hemorrhage', 'primary', 'ee5eff73-5f41-4ba3-af09-c7110e80833d', 'Dr. Luis Muñoz', 'luis munoz', '778cf8fe-667a-4902-94b5-3c30cccd413c', false, '2026-07-14', NULL, '2026-07-14 18:00:00+00', '2026-07-14', NULL, '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.759544+00'),
  ('c8e59c12-f696-40dc-9422-aac362af54c6', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', '2225095b-8249-5f85-abaf-169f2ec56b4f', 'Vitreous hemorrhage', 'assisting', 'ee5eff73-5f41-4ba3-af09-c7110e80833d', 'Dr. Luis Muñoz', 'luis munoz', '778cf8fe-667a-4902-94b5-3c30cccd413c', false, '2026-08-03', NULL, '2026-08-10 18:00:00+00', '2026-08-10', NULL, '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.861852+00'),
  ('6337989f-a012-4b9a-ab77-eadc54efc8c6', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', '15347833-6acc-47f7-b1b3-6c2295488ca4', 'Vitreous hemorrhage', 'primary', 'ee5eff73-5f41-4ba3-af09-c7110e80833d', 'JL', 'jl', NULL, false, '2026-07-14', NULL, '2026-07-14 18:00:00+00', '2026-07-14', NULL, '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.901853+00'),
  ('9a0c3320-c294-4dad-a967-54ca4a7503d6', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', '17738ed0-dfed-50ba-a9cd-8349ce68b115', 'Vitreous hemorrhage', 'primary', 'ee5eff73-5f41-4ba3-af09-c7110e80833d', 'Ada Okafor', 'ada okafor', NULL, true, '2026-07-14', NULL, '2026-07-14 18:00:00+00', '2026-07-14', NULL, '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.971632+00'),
  ('f80d2c21-03d7-4c33-91e5-179b63882351', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', '17738ed0-dfed-50ba-a9cd-8349ce68b115', 'Vitreous hemorrhage', 'primary', 'ee5eff73-5f41-4ba3-af09-c7110e80833d', 'Dr. Luis Muñoz', 'luis munoz', '778cf8fe-667a-4902-94b5-3c30cccd413c', false, '2026-07-14', NULL, '2026-07-14 18:00:00+00', '2026-07-14', NULL, '2026-07-14 18:00:00+00', '2026-07-15 18:00:00+00', '2027-01-09 15:04:50.034683+00');

INSERT INTO activities (id, fellow_id, program_id, type, date, created_at, updated_at, deleted_at, synced_at) VALUES
  ('16abd441-faa5-4719-824a-13595f7cd9ae', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'injection', '2026-07-14', '2026-07-14 18:00:00+00', '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:50.034684+00'),
  ('82d58f33-1c2b-46b1-9525-0919c0243442', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'injection', '2026-07-14', '2026-07-14 18:00:00+00', '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:50.034685+00'),
  ('20e56522-a71c-4771-8c7b-91078970bf5e', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'laser', '2026-07-14', '2026-07-14 18:00:00+00', '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:50.034686+00');

INSERT INTO feedback_requests (id, case_id, fellow_id, program_id, attending_member_id, note, status, created_at, zwisch_level, comment, answered_at, answered_via, updated_at, deleted_at, synced_at, withdrawal_reason) VALUES
  ('b91ac884-e890-4958-beb8-7f5c7c692731', 'a379a64d-3861-447e-acaf-10d806ddfff2', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', '778cf8fe-667a-4902-94b5-3c30cccd413c', 'How was my flap initiation?', 'answered', '2026-07-14 18:00:00+00', 'passive_help', 'Controlled peel. Start the flap sooner.', '2027-01-09 15:04:49.828452+00', 'app', '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.819301+00', NULL),
  ('9e78d7c7-bda7-4fe1-a516-2d68ef92a98d', 'c8e59c12-f696-40dc-9422-aac362af54c6', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', '778cf8fe-667a-4902-94b5-3c30cccd413c', 'How was my flap initiation?', 'pending', '2026-07-14 18:00:00+00', NULL, NULL, NULL, NULL, '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.861853+00', NULL),
  ('c39f5e8f-5963-45fa-80ba-7777fac6eb45', '6337989f-a012-4b9a-ab77-eadc54efc8c6', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', NULL, 'How was my flap initiation?', 'unrouted', '2026-07-14 18:00:00+00', NULL, NULL, NULL, NULL, '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.901854+00', NULL),
  ('163a027b-684c-4e84-83a4-7ec8433e730b', '9a0c3320-c294-4dad-a967-54ca4a7503d6', '4cd49628-3199-4cc2-86d8-50f8087ecbd8', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', NULL, 'How was my flap initiation?', 'unrouted', '2026-07-14 18:00:00+00', NULL, NULL, NULL, NULL, '2026-07-14 18:00:00+00', NULL, '2027-01-09 15:04:49.971633+00', NULL);

INSERT INTO invitations (id, program_id, email, code_hash, role, fellowship_start, fellowship_end, faculty_name, claimed_member_id, inviter_id, inviter_role, invitee_id, expires_at, used_at, revoked_at) VALUES
  ('932e57de-5353-4ae8-8872-f228943d1c33', '56b130a8-ad7e-4432-b0e4-a3ea0a162667', 'pat.lee@example.org', 'c7294abc293908bd003cef06549a2e7ea9628d2f50774355c4df0d354e7e4a44', 'attending', NULL, NULL, 'Pat Lee', NULL, 'ef159049-85d7-4f37-a9a6-d77e1a758da3', 'coordinator', NULL, '2027-01-23 15:04:50.085618+00', NULL, NULL);
