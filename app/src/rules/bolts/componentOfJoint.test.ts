import { componentOfJoint } from './componentOfJoint';

test.each([
  ['Turmflansch 2', 'tower'],
  ['Ankerkorb Turmfuß', 'foundation'],
  ['Azimutgetriebe', 'yaw'],
  ['Blade root B', 'blade'],
  ['Flansch 3', null],
])('the joint "%s" suggests the component %s', (joint, component) => {
  expect(componentOfJoint(joint)).toBe(component);
});
