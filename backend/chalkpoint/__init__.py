"""The Chalkpoint server: live links, the web board and anonymous stats."""
