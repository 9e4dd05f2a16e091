from functools import cached_property

from tests import factories


class Scenario:
    """The programs and signed-in actors behind the fixtures and the access matrix. Each is created on first use."""

    @cached_property
    def program(self):
        return factories.create_test_program()

    @cached_property
    def fellow(self):
        return factories.create_member(self.program, "fellow", "Maya Raman")

    @cached_property
    def other_fellow(self):
        return factories.create_member(self.program, "fellow", "Hana Cho")

    @cached_property
    def attending(self):
        return factories.create_member(self.program, "attending", "Luis Muñoz")

    @cached_property
    def coordinator(self):
        return factories.create_member(self.program, "coordinator", "Grace Whitfield")

    @cached_property
    def director(self):
        return factories.create_member(self.program, "director", "Ada Okafor")

    @cached_property
    def unaffiliated(self):
        return factories.create_user("Sam Doe")

    @cached_property
    def pending(self):
        """Has the most privileged role that a join request can name, so only the status denies access."""
        return factories.create_member(self.program, "coordinator", "Priya Shah", status="pending", joined_at=None)

    @cached_property
    def removed(self):
        """Was a director, so only the status denies access."""
        return factories.create_member(self.program, "director", "Ravi Menon", status="removed")

    @cached_property
    def admin(self):
        return factories.create_user("Alex Kim", is_admin=True)

    @cached_property
    def other_program(self):
        return factories.create_test_program("Harborview")

    @cached_property
    def other_director(self):
        return factories.create_member(self.other_program, "director", "Ruth Stein")
